export function formatByteSize(size: number): string {
  if (size >= 999.95e6) return `${(size / 1e9).toFixed(1)} GB`;
  if (size > 999e3) return `${(size / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(size / 1e3)} KB`;
}

declare module 'color-name-lists' {
  export const lists: Record<string, { name: string; hex: string }[]>;
  export const meta: Record<string, { license: string }>;
}

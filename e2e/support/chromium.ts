import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set.`);
  }
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1,
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
};

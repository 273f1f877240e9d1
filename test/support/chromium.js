import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

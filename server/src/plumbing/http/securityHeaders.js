import helmet from 'helmet';

export function securityHeaders({ publicUrl, sentryDsn }) {
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // blob: and data: hold the pictures and files that the user has just picked.
        connectSrc: ["'self'", 'blob:', 'data:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        // react-native-web writes its styles at run time. Scripts stay limited to our own files.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    // Pictures are shown by link previews, and in development by an app on another port.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: isHttps,
  });
}

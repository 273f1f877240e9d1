import { hash } from 'node:crypto';
import helmet from 'helmet';

const byHash = (script) => `'sha256-${hash('sha256', script, 'base64')}'`;

/** No script may run but our own files and, if it is given, exactly this `inlineScript`. */
export function securityHeaders({ publicUrl, sentryDsn }, inlineScript) {
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // blob: and data: hold the pictures and files that the user has just picked.
        connectSrc: ["'self'", 'blob:', 'data:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        scriptSrc: ["'self'", ...(inlineScript ? [byHash(inlineScript)] : [])],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    // Pictures are shown by link previews, and in development by an app on another port.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: isHttps,
  });
}

// Kept in the domain, because the server draws a shop's first screen from the same numbers.
export * from '@lukluk/domain/branding/tokens';

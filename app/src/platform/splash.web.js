// A web page has no splash screen.
export function holdSplash() {}

export function hideSplash() {}

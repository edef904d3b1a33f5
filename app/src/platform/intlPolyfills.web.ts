// Browsers bring a complete Intl.
export {};

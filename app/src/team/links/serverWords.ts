const UNENCRYPTED = /^http:\/\/(?!(localhost|127\.0\.0\.1)(:|$))/;

export const spellServer = (serverUrl: string) =>
  UNENCRYPTED.test(serverUrl) ? `${serverUrl} · not encrypted` : serverUrl;

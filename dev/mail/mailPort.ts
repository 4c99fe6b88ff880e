/** The loopback port of the development SMTP server. */
export const DEV_SMTP_PORT = 2525;

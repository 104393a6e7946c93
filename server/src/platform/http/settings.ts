export interface HttpSettings {
  /** False only when the server is used from its own machine. */
  requiresHttps: boolean;
  /** PEM. Without it, a trusted proxy must terminate TLS. */
  tls?: { cert: string; key: string };
  /** The addresses or CIDR ranges whose X-Forwarded headers are believed. */
  trustedProxies: string[];
  /** Calls per minute on one process. */
  rateLimits: { perCaller: number; perAddress: number };
}

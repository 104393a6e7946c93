declare module 'node-turn' {
  interface TurnOptions {
    listeningIps: string[];
    listeningPort: number;
    authMech: 'long-term';
    realm: string;
    /** Passwords by user name. */
    credentials: Record<string, string | undefined>;
  }

  export default class Turn {
    constructor(options: TurnOptions);
    start(): void;
    stop(): void;
  }
}

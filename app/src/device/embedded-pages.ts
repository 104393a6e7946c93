export interface EmbeddedPages {}

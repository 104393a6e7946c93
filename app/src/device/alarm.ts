export interface Alarm {}

export interface Dictation {}

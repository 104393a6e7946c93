export interface PushServices {}

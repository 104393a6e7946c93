export interface FileSharing {}

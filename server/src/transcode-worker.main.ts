export { transcodeInstance as default } from './archive/transcode/transcode-instance';

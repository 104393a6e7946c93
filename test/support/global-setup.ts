export { createTemplateDatabase as default } from './databases';

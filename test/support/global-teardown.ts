export { dropTemplateDatabase as default } from './databases';

export { dropTestRunDatabases as default } from './databases';

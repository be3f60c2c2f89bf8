export { ReportSheet } from './components/ReportSheet';

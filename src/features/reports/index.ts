export { ReportSheet, type ReportTarget } from './components/ReportSheet';

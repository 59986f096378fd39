export { StatisticsScreen as default } from '../../src/features/log/statistics/statistics-screen';

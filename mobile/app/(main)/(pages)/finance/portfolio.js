export { PortfolioScreen as default } from '../../../../src/screens/finance/PortfolioScreen';

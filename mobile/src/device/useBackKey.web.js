export { useEscapeKey as useBackKey } from './useEscapeKey';

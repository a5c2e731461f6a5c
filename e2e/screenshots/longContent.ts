/** 120 characters. */
export const LONG_NAME =
  'Consumer Cooperative of the Northern Riverside District Food and Household Goods Store Number 12 by the Old Railway Yard';

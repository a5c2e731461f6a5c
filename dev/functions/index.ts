export * from '@shelfroute/functions/index';

// Imported first, because a function reads the global options when it is defined.
import './initialise';

export * from './auth';
export * from './catalogue';
export * from './imports';
export * from './integration';
export * from './media';
export * from './nightly';
export * from './organisation';
export * from './outlets';
export * from './plans';
export * from './products';
export * from './statistics';
export * from './tasks';
export * from './templates';
export * from './users';
export * from './visits';

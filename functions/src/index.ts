// Imported first, because a function reads the global options when it is defined.
import './initialise';

export * from './catalogue';
export * from './imports';
export * from './outlets';
export * from './products';
export * from './templates';

export {Fragment as Layer} from 'react';

export const LAYER_OPTIONS = {};

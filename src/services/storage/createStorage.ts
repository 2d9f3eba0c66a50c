import { createShelf } from './createShelf';
import { storageOn } from './Storage';

export const createStorage = () => storageOn(createShelf());

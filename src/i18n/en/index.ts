import {account} from './account';
import {common} from './common';
import {create} from './create';
import {find} from './find';
import {own} from './own';

export const en = {...common, ...find, ...create, ...own, ...account} as const;

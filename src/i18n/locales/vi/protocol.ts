import type { Translation } from '../../translation.types';
import type en from '../en/protocol';

export default {
  '3x45': 'Kiểm tra 3×45',
  'fskt-10': 'FSKT-10',
  'fskt-mult': 'FSKT-mult',
} satisfies Translation<typeof en>;

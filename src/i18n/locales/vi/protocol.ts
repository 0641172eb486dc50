import type { Translation } from '../../translation.types';
import type en from '../en/protocol';

export default { '3x45': 'Kiểm tra 3×45' } satisfies Translation<typeof en>;

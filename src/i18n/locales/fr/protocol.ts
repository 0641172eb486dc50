import type { Translation } from '../../translation.types';
import type en from '../en/protocol';

export default { '3x45': 'Test 3×45' } satisfies Translation<typeof en>;

import type { Translation } from '../../translation.types';
import type en from '../en/protocol';

export default { '3x45': '3×45 테스트' } satisfies Translation<typeof en>;

import type { Translation } from '../../translation.types';
import type en from '../en/pdf';

export default {
  export: 'PDF 내보내기',
  failed: 'PDF를 만들지 못했어요. 기기의 저장 공간을 확인하고 다시 시도해 주세요.',
  madeWith: 'Taekwondo Training Tracker. 훈련 보조 자료이며 의학적 조언이 아니에요.',
} satisfies Translation<typeof en>;

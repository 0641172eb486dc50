import type { Translation } from '../../translation.types';
import type en from '../en/history';

export default {
  eyebrow: '훈련 일지',
  filter: '보기',
  all: '전체',
  tests: '테스트',
  empty: {
    sessions: {
      title: '아직 훈련 기록이 없어요',
      message: '운동을 마치고 저장하면 여기에 표시돼요.',
      action: '운동 고르기',
    },
    tests: {
      title: '저장한 테스트가 없어요',
      message: '내 3×45 테스트를 저장하면 여기에 표시돼요. 선수의 테스트는 클럽에 있어요.',
      action: '테스트로 이동',
    },
  },
} satisfies Translation<typeof en>;

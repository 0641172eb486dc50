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
    month: '이 달에는 보여 줄 기록이 없어요. 날짜를 눌러 훈련을 추가하세요.',
    match: {
      title: '맞는 기록이 없어요',
      message: '이 필터나 검색어에 맞는 기록이 없어요.',
      action: '모두 보기',
    },
  },
  search: '검색',
  searchHint: '메모와 종목',
  clear: '검색어 지우기',
  calendar: '달력',
  list: '목록',
  week: '주간',
  band: { light: '가벼움', moderate: '보통', hard: '힘듦', veryHard: '매우 힘듦' },
  exercise: { eyebrow: '종목', best: '최고 기록: {{set}}' },
} satisfies Translation<typeof en>;

import type { Translation } from '../../translation.types';
import type en from '../en/premium';

export default {
  title: '프리미엄',
  subtitle: '운동 기록, 상태 확인, 카메라 테스트, 백업은 언제나 무료예요.',
  noPayment: '이 버전은 결제를 받지 않아요. 프리미엄이 비용 없이 바로 시작돼요.',
  benefit: {
    tests: '테스트 저장과 기준 비교',
    history: '전체 훈련 기록',
    pdf: '훈련과 테스트의 PDF 보고서',
    club: '클럽: 선수 테스트와 관리',
  },
  planLabel: '요금제',
  plan: { monthly: '월간', annual: '연간' },
  see: '프리미엄 보기',
  start: '프리미엄 시작',
  restore: '구매 복원',
  active: '프리미엄 이용 중',
  until: '{{plan}}, {{date}}까지',
  neverDeletes: '프리미엄이 끝나면 이전 기록과 클럽이 숨겨져요. 삭제되는 것은 없어요.',
  lapsed: '프리미엄이 {{date}}에 끝났어요. 저장한 내용은 모두 이 기기에 남아 있어요.',
  problem: {
    cancelled: '구매를 취소했어요. 계속 무료로 이용해요.',
    unreachable: '스토어가 응답하지 않거나 거절했어요. 아직 무료 이용 중이에요. 다시 시도해 주세요.',
    nothingToRestore: '스토어에 이용 중인 구독이 없어요.',
  },
  locked: {
    club: {
      title: '클럽은 프리미엄 기능이에요',
      message: '선수에게 3×45 테스트를 실시하고 선수별 기록, 기준, PDF를 관리해요.',
    },
    history: {
      title: '이전 기록은 프리미엄 기능이에요',
      message: '무료로는 최근 {{days}}일을 볼 수 있어요. 이전 기록도 보관되고 훈련 부하에 반영돼요.',
    },
  },
} satisfies Translation<typeof en>;

import type { Translation } from '../../translation.types';
import type en from '../en/settings';

export default {
  devices: { title: '심박 기기', detail: '심박 벨트와 워치' },
  health: { title: '건강 앱 연결', detail: '수면, HRV, 다른 앱의 운동' },
  subscription: '구독',
  free: '무료',
  data: { title: '내 데이터', detail: '백업, 복원, 내보내기, 모든 데이터 삭제' },
  errors: {
    title: '오류 기록 공유',
    none: '기록된 오류가 없어요',
    kept_other: '{{count}}건, 개인 정보 없음',
    failed: '기록을 공유하지 못했어요.',
  },
  notMedical: '훈련 보조 도구이며 의료 기기가 아니에요.',
} satisfies Translation<typeof en>;

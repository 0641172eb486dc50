import type { Translation } from '../../translation.types';
import type en from '../en/health';

export default {
  reads: '가져오는 데이터',
  writes: '내보내는 데이터',
  metric: {
    sleep: '수면',
    hrv: 'HRV',
    restingHr: '안정 시 심박수',
    vo2: 'VO₂ max',
    workouts: '다른 앱의 운동',
  },
  sessions: '태권도, 근력, 달리기 훈련',
  waiting_other: '훈련 {{count}}개가 대기 중이에요. 앱을 열 때마다 다시 시도해요.',
  lastSync: '마지막 동기화: {{day}} {{time}}',
  nothing: '{{store}}에서 가져온 데이터가 없어요. 권한과 웨어러블 기기의 연동 상태를 확인하세요.',
  sync: '지금 동기화',
  permissions: '권한 변경',
  disconnect: '동기화 중지',
  failed: '건강 앱이 응답하지 않아요. 다시 시도하세요.',
  none: '이 기기에는 건강 앱이 없어요',
  elsewhere:
    '휴대폰에서는 Apple Health나 Health Connect의 데이터를 읽어요. 여기서는 매일 아침 10초 체크인으로 대신할 수 있어요.',
  install:
    'Health Connect를 설치하거나 업데이트한 뒤 이 앱을 다시 여세요. 그동안은 매일 아침 10초 체크인으로 대신할 수 있어요.',
  checkIn: '아침 체크인',
  latest: '최근 데이터: {{day}}',
  unread: '읽지 못했어요. 지금 동기화를 눌러 보세요.',
  unreadFrom: '{{store}}에서 읽지 못함',
  rate: {
    title: '운동 강도 매기기',
    type: '가장 가까운 종류',
    pulse: {
      reading: '건강 앱에서 심박수를 읽는 중이에요…',
      found: '건강 앱의 심박수 기록({{time}})을 가져와요.',
      none: '심박수 기록이 없어 운동 강도로 부하를 계산해요.',
      failed: '심박수를 읽지 못했어요. 나중에 다시 열거나, 저장해서 운동 강도로 부하를 계산하세요.',
    },
  },
} satisfies Translation<typeof en>;

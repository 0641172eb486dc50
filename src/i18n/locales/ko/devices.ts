import type { Translation } from '../../translation.types';
import type en from '../en/devices';

export default {
  title: '심박 기기',
  subtitle: '실시간 심박수가 있으면 훈련에 심박 존, TRIMP, 칼로리가 더해져요.',
  pulse: '심박수',
  noPulse: '심박 신호 없음',
  connected: '연결됨 · {{bpm}} bpm',
  source: { label: '심박 측정 기기', none: '없음', strap: '심박 벨트', watch: '워치' },
  strap: {
    find: '벨트 찾기',
    another: '다른 벨트 연결',
    forget: '이 벨트 지우기',
    nearby: '주변의 벨트',
    howTo: '전극을 적시고 벨트를 먼저 착용하세요. 피부에 닿으면 켜져요.',
    connecting: '연결 중…',
    notFound: '신호가 없어요. 벨트를 착용하고 가까이 있어 주세요.',
    lost: '벨트 연결이 끊겼어요',
    retrying: '그대로 계속하세요. {{seconds}}초마다 다시 연결해요.',
  },
  watch: {
    waiting: '워치에서 앱을 열고 ‘테스트 심박만’을 누르세요.',
    lost: '워치 연결이 끊겼어요',
    retrying: '그대로 계속하세요. 워치에서 앱이 실행 중인지 확인해 주세요.',
    modes:
      '워치에서 앱을 여세요. ‘운동’은 이 기기에서 겨루기 훈련을 시작해요. ‘테스트 심박만’은 심박수만 보내고 훈련은 시작하지 않아요.',
    elsewhere:
      '워치 앱에는 Apple Watch와 iPhone이 필요해요. 다른 워치는 심박수 전송 기능을 켠 뒤 심박 벨트로 연결하세요.',
    face: {
      workout: '휴대폰에서 훈련 기록 중',
      pulseOnly: '심박수 보내는 중',
      testRunning: '테스트 중: 심박수만 보내요',
      finished: '훈련이 끝났어요',
    },
  },
  bluetooth: {
    unsupported: '여기서는 블루투스를 쓸 수 없어요. 휴대폰 앱이나 Chrome, Edge를 사용하세요.',
    off: '블루투스가 꺼져 있어요. 벨트를 연결하려면 켜 주세요.',
    refused: '앱에 블루투스 권한이 없어요. 벨트를 연결하려면 설정에서 허용해 주세요.',
    pairAgain: '페이지를 닫으면 브라우저가 벨트를 기억하지 못해요. 다시 찾아서 연결하세요.',
    failed: '검색하지 못했어요. 블루투스를 껐다 켠 뒤 다시 시도하세요.',
  },
  widget: { open: '앱을 열어 오늘의 추천을 확인하세요' },
} satisfies Translation<typeof en>;

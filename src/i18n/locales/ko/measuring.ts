import type { Translation } from '../../translation.types';
import type en from '../en/measuring';

export default {
  guidance: {
    noBody: '화면 안으로 들어오세요',
    feetCut: '발이 보이게 뒤로 가세요',
    headCut: '머리가 보이게 뒤로 가세요',
    tooNear: '뒤로 가세요',
    tooFar: '가까이 오세요',
    offCentre: '가운데로 오세요',
    noRoom: '찰 공간을 더 남기세요',
    slowCamera: '카메라가 느려요. 더 밝게 하세요',
    notSteady: '겨루기 자세로 멈추세요',
    turnSideOn: '옆으로 서면 속도가 더 정확해요',
    peopleBehind: '뒤쪽 공간을 비워 주세요',
    addLight: '어두워요. 더 밝게 하세요',
    holdStill: '좋아요. 그대로 계세요',
  },
  doubt: {
    fewFrames: '프레임이 부족해요. 더 밝게 하세요.',
    badAngle: '그 위치에서는 발차기가 잘 안 보여요. 옆에서 찍으세요.',
    lostFoot: '발이 너무 자주 가려졌어요.',
    fewKicks: '발차기가 너무 적어 측정할 수 없어요.',
    peopleBehind: '뒤에 있는 사람이나 거울이 방해됐어요. 빈 벽 앞에서 찍으세요.',
    poorLight: '어두워서 발을 놓쳤어요. 더 밝게 하세요.',
    tiltedCamera: '이 카메라는 기울기를 알 수 없어요. 옆에서 찍거나 휴대폰을 쓰세요.',
    oneLeg: '양발로 차야 측정할 수 있어요.',
  },
} satisfies Translation<typeof en>;

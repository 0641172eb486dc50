import type { Translation } from '../../translation.types';
import type en from '../en/measuring';

export default {
  guidance: {
    noBody: 'Bước vào khung hình',
    feetCut: 'Lùi lại đến khi thấy bàn chân',
    headCut: 'Lùi lại đến khi thấy đầu',
    tooNear: 'Lùi lại',
    tooFar: 'Lại gần hơn',
    offCentre: 'Đứng vào giữa',
    noRoom: 'Chừa thêm chỗ cho cú đá',
    slowCamera: 'Camera chậm. Hãy thêm ánh sáng',
    notSteady: 'Đứng yên ở thế thủ',
    turnSideOn: 'Đứng nghiêng để đo tốc độ tốt nhất',
    holdStill: 'Tốt. Giữ nguyên',
  },
  doubt: {
    fewFrames: 'Quá ít khung hình. Hãy thêm ánh sáng.',
    badAngle: 'Đá về phía camera. Hãy quay từ bên hông.',
    lostFoot: 'Bàn chân bị che quá nhiều.',
  },
} satisfies Translation<typeof en>;

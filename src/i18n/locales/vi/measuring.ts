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
    peopleBehind: 'Dọn trống phía sau bạn',
    addLight: 'Hơi tối. Hãy thêm ánh sáng',
    holdStill: 'Tốt. Giữ nguyên',
  },
  doubt: {
    fewFrames: 'Quá ít khung hình. Hãy thêm ánh sáng.',
    badAngle: 'Từ góc đó khó thấy cú đá. Hãy quay từ bên hông.',
    lostFoot: 'Bàn chân bị che quá nhiều.',
    fewKicks: 'Quá ít cú đá để đo.',
    peopleBehind: 'Người hoặc gương phía sau làm camera nhầm. Hãy quay trước tường trơn.',
    poorLight: 'Quá tối để theo bàn chân. Hãy thêm ánh sáng.',
    tiltedCamera: 'Camera này không đo được độ nghiêng. Hãy quay từ bên hông hoặc dùng điện thoại.',
    oneLeg: 'Hãy đá cả hai chân để đo được.',
  },
} satisfies Translation<typeof en>;

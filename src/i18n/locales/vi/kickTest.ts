import type { Translation } from '../../translation.types';
import type en from '../en/kickTest';
import kickCoaching from './kickCoaching';
import kickResult from './kickResult';
import kickReview from './kickReview';

export default {
  ...kickCoaching,
  ...kickResult,
  ...kickReview,
  set: 'Hiệp {{n}}',
  leg: { left: 'Trái', right: 'Phải' },
  home: {
    eyebrow: 'Bandal chagui',
    subtitle: 'Ba hiệp 45 giây đá hết sức, đổi chân liên tục. Camera đo từng cú đá.',
    start: 'Bắt đầu kiểm tra',
    protocol: 'Ba hiệp 45 giây, sau mỗi hiệp nghỉ 30 giây',
    lastRest: 'Lần nghỉ cuối cũng thuộc bài kiểm tra: nó đo nhịp tim của bạn giảm nhanh đến đâu.',
    placement: 'Đặt camera',
    picture: 'Điện thoại đặt ngang hông, cách ba mét một vận động viên đang đá ngang qua khung hình',
    tips: {
      stand: 'Dựng điện thoại ngang hông, cách khoảng 3 m, sao cho thấy toàn thân.',
      angle: 'Đứng nghiêng và đá ngang qua khung hình, cao ngang hông trở lên.',
      repeat: 'Lần nào cũng dùng cùng một chỗ và đủ sáng để so sánh được kết quả.',
    },
    privacy: 'Video được phân tích ngay trên thiết bị, không bao giờ được lưu hay gửi đi.',
    last: 'Kết quả gần nhất',
    other: 'Bài kiểm tra khác',
    about: {
      'fskt-10': 'Mười giây hết sức. Cũng là cách thử nhanh vị trí camera.',
      'fskt-mult': 'Năm hiệp 10 giây, giữa các hiệp nghỉ 10 giây.',
    },
  },
  camera: {
    picture: 'Hình camera với vận động viên đang được theo dõi',
    front: 'Chuyển sang camera trước',
    back: 'Chuyển sang camera sau',
    starting: 'Đang bật camera…',
    denied: {
      title: 'Bài kiểm tra cần camera',
      message:
        'Cú đá được đếm từ hình camera, nên không có camera thì không thể bắt đầu. Video không bao giờ được lưu hay gửi đi. Hãy cho phép camera trong Cài đặt.',
    },
    noCamera: {
      title: 'Không tìm thấy camera',
      message: 'Hãy kết nối camera hoặc kiểm tra trên thiết bị có camera.',
    },
    cameraBusy: {
      title: 'Camera không bật được',
      message: 'Hãy đóng ứng dụng khác đang dùng camera rồi thử lại.',
    },
    cameraLost: { title: 'Camera đã dừng', message: 'Camera bị ngắt kết nối hoặc bị ứng dụng khác chiếm.' },
    modelFailed: {
      title: 'Không tải được bộ theo dõi cú đá',
      message:
        'Hãy đóng các ứng dụng khác rồi thử lại. Trên trình duyệt, hãy dùng bản mới của Chrome, Edge hoặc Safari.',
    },
    browserSettings: {
      title: 'Cho phép camera trong trình duyệt này',
      message:
        'Chọn biểu tượng cạnh địa chỉ, mở cài đặt trang web và đặt Camera thành Cho phép. Sau đó quay lại đây.',
    },
  },
  checklist: {
    title: 'Trước khi kiểm tra',
    club: 'Kiểm tra CLB',
    framing: 'Khung hình',
    framed: 'Đã thấy toàn thân',
    otherPerson: 'Theo nhầm người? Hãy chạm vào vận động viên trong hình.',
    warmUp: 'Đã khởi động',
    warmUpDetail: 'Mười phút và vài cú đá nhanh. Không ốm, không đau.',
    pulse: 'Có nhịp tim sẽ có thêm mức hồi phục, calo và VO₂ ước tính.',
    start: 'Bắt đầu',
    needsWarmUp: 'Xác nhận đã khởi động để bắt đầu.',
    handsFree: 'Chạm rồi vào vị trí. Bài sẽ tự bắt đầu.',
    walk: 'Hãy vào vị trí.',
  },
  cue: {
    getReady: 'Chuẩn bị',
    three: 'Ba',
    two: 'Hai',
    one: 'Một',
    go: 'Bắt đầu!',
    thirtyLeft: 'Còn ba mươi giây',
    fifteenLeft: 'Còn mười lăm. Giữ độ cao',
    fiveLeft: 'Năm giây cuối. Hết sức!',
    stop: 'Dừng. Nghỉ',
    backToMark: 'Mười giây. Về vị trí',
    stopLast: 'Dừng. Đứng yên và thở trong {{seconds}} giây',
    keepStill: 'Mười giây nữa. Đứng yên',
    done: 'Đã xong bài kiểm tra',
    stepIntoFrame: 'Bước vào khung hình',
    stopDone: 'Dừng. Đã xong bài kiểm tra',
  },
  live: {
    countdown: 'Chuẩn bị',
    set: 'Hiệp {{n}}/{{sets}}',
    rest: 'Nghỉ {{n}}/{{sets}}',
    stayStill: 'Đứng yên và thở',
    seconds: 'Giây',
    stepIntoFrame: 'Bước vào khung hình',
    higher: 'Cao hơn',
    slowCamera: 'Camera quá chậm',
    toBeat: 'Cần vượt: {{n}}',
    beaten: 'Đã vượt {{n}}!',
  },
  abort: {
    action: 'Hủy bài',
    title: 'Hủy bài kiểm tra?',
    message: 'Đồng hồ vẫn đang chạy. Bài bị hủy sẽ không được lưu.',
    stay: 'Tiếp tục',
    aborted: 'Bài kiểm tra đã bị hủy',
    background: 'Ứng dụng đã rời màn hình nên camera không theo được bài kiểm tra.',
    camera: 'Camera hoặc bộ theo dõi cú đá đã dừng giữa bài kiểm tra.',
    next: 'Không có gì được lưu. Hãy hồi phục hẳn trước khi làm lại.',
    again: 'Làm lại',
  },
} satisfies Translation<typeof en>;

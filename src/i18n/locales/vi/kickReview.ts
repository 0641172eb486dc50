import type { Translation } from '../../translation.types';
import type en from '../en/kickReview';

export default {
  review: {
    open: 'Xem lại từng cú đá',
    hint: 'Chạm vào một cú đá để xem và sửa.',
    kick: 'Cú đá {{n}}/{{of}}',
    previous: 'Cú đá trước',
    next: 'Cú đá sau',
    again: 'Phát lại',
    picture: 'Cú đá quay chậm, có đường đi của bàn chân và vạch ngang hông',
    hip: 'Ngang hông',
    noReplay: 'Cú đá này không có chuyển động được lưu.',
    unseen: 'Camera không thấy cú đá này.',
    camera: { counted: 'Camera: được tính · {{leg}}', tooLow: 'Camera: quá thấp · {{leg}}' },
    ruling: 'Có tính cú đá này không?',
    counts: 'Tính',
    doesNotCount: 'Không tính',
    remove: 'Xóa',
    leg: 'Chân',
    add: 'Thêm cú bị sót sau cú này',
    added: 'Đã thêm',
    rejected: 'Đã loại',
    totals: 'Tổng {{total}} · camera {{camera}}',
    apply: 'Dùng các chỉnh sửa này',
  },
  move: {
    title: 'Chuyển cho vận động viên khác',
    message: 'Tốc độ, độ cao và công suất sẽ được tính lại theo cơ thể của người đó.',
    owner: 'Bài của chính tôi',
    action: 'Chuyển bài',
    moved: 'Đã chuyển bài',
  },
  hand: {
    title: 'Nhập kết quả đếm tay',
    about: 'Cho bài cũ, hoặc buổi không có camera.',
    subtitle: 'Số cú đá của từng hiệp. Kết quả sẽ được ghi là đếm tay.',
  },
} satisfies Translation<typeof en>;

import type { Translation } from '../../translation.types';
import type en from '../en/clubTestFile';

export default {
  share: {
    action: 'Gửi cho huấn luyện viên',
    send: 'Chia sẻ tệp',
    holds: 'Chỉ bài kiểm tra này',
    holdsDetail:
      'Các cú đá và nhịp tim, cùng giới tính, năm sinh, cân nặng, chiều cao và chiều dài chân đã dùng để đo. Huấn luyện viên mở tệp trong CLB, mục Nhập.',
    stays: 'Mọi thứ khác ở lại đây',
    staysDetail: 'Không có tên, ghi chú, bài khác, buổi tập hay dữ liệu sức khỏe.',
  },
  receive: {
    title: 'Mở bài được chia sẻ',
    detail: 'Từ điện thoại của vận động viên',
    intro:
      'Vận động viên mở một bài đã lưu và chạm “Gửi cho huấn luyện viên”. Hãy lưu tệp nhận được rồi chọn ở đây.',
    choose: 'Chọn tệp',
    which: 'Của vận động viên nào?',
    add: 'Thêm bài kiểm tra',
    added: 'Đã thêm vào các bài của {{alias}}',
    mismatch: '{{alias}} có giới tính hoặc năm sinh khác với bài kiểm tra.',
    held: 'Bài này đã có trong các bài của {{alias}} và chỉ tính một lần.',
    own: 'Đây là bài của chính bạn và vẫn là của bạn.',
    notAdded: 'Chưa thêm',
    refused: {
      notTest: 'Đây không phải bài được chia sẻ. Hãy xin tệp từ “Gửi cho huấn luyện viên”.',
      damaged: 'Tệp bị hỏng hoặc đã bị sửa. Hãy xin lại.',
      newer: 'Tệp được tạo bởi phiên bản mới hơn. Hãy cập nhật ứng dụng.',
      future: 'Bài kiểm tra ghi ngày trong tương lai. Hãy xem lại ngày trên cả hai máy.',
    },
  },
} satisfies Translation<typeof en>;

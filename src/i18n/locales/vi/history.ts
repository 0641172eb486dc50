import type { Translation } from '../../translation.types';
import type en from '../en/history';

export default {
  eyebrow: 'Nhật ký tập luyện',
  filter: 'Hiển thị',
  all: 'Tất cả',
  tests: 'Kiểm tra',
  empty: {
    sessions: {
      title: 'Chưa có buổi tập nào',
      message: 'Buổi tập sẽ hiện ở đây sau khi bạn kết thúc và lưu.',
      action: 'Chọn buổi tập',
    },
    tests: {
      title: 'Chưa lưu bài kiểm tra nào',
      message: 'Bài kiểm tra 3×45 của bạn sẽ hiện ở đây sau khi lưu. Bài của vận động viên nằm trong CLB.',
      action: 'Đến bài kiểm tra',
    },
  },
} satisfies Translation<typeof en>;

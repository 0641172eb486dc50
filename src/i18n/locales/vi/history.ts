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
    month: 'Tháng này chưa có gì để hiện. Chạm vào một ngày để thêm buổi tập.',
    match: {
      title: 'Không có kết quả',
      message: 'Không có mục nào khớp với bộ lọc hoặc từ khóa này.',
      action: 'Hiện tất cả',
    },
  },
  search: 'Tìm kiếm',
  searchHint: 'Ghi chú và bài tập',
  clear: 'Xóa từ khóa',
  calendar: 'Lịch',
  list: 'Danh sách',
  week: 'Tuần',
  band: { light: 'Nhẹ', moderate: 'Vừa', hard: 'Nặng', veryHard: 'Rất nặng' },
  exercise: { eyebrow: 'Bài tập', best: 'Tốt nhất: {{set}}' },
} satisfies Translation<typeof en>;

import type { Translation } from '../../translation.types';
import type en from '../en/club';

export default {
  eyebrow: 'Vận động viên của bạn',
  add: 'Thêm vận động viên',
  new: 'Vận động viên mới',
  edit: 'Sửa vận động viên',
  alias: 'Tên hoặc biệt danh',
  aliasHint: 'Tên này được in trên PDF. Với trẻ em, chỉ cần tên viết tắt.',
  startTest: 'Bắt đầu kiểm tra',
  tests: 'Bài kiểm tra',
  tested_other: '{{count}} bài, gần nhất {{date}}',
  untested: 'Chưa kiểm tra',
  firstTest: 'Bài đầu tiên được theo dõi tốt sẽ là mốc chuẩn của vận động viên này.',
  empty: {
    title: 'Chưa có vận động viên',
    message: 'Mỗi người có bài kiểm tra, mốc chuẩn và PDF riêng, không ảnh hưởng đến việc tập của bạn.',
  },
  delete: {
    label: 'Xóa vận động viên',
    title: 'Xóa {{alias}}?',
    message: 'Mọi bài kiểm tra của người này cũng bị xóa. Không thể hoàn tác.',
  },
} satisfies Translation<typeof en>;

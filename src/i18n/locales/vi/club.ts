import type { Translation } from '../../translation.types';
import type en from '../en/club';
import roster from './clubRoster';
import squad from './clubSquad';
import testFile from './clubTestFile';

export default {
  ...roster,
  ...squad,
  ...testFile,
  athletes_other: '{{count}} vận động viên',
  search: 'Tìm theo tên',
  nobody: 'Không ai khớp với tìm kiếm hoặc bộ lọc.',
  import: 'Nhập',
  eyebrow: 'Vận động viên của bạn',
  add: 'Thêm vận động viên',
  new: 'Vận động viên mới',
  edit: 'Sửa vận động viên',
  alias: 'Tên hoặc biệt danh',
  aliasHint: 'Tên này được in trên PDF. Với trẻ em, chỉ cần tên viết tắt.',
  startTest: 'Bắt đầu kiểm tra',
  tests: 'Bài kiểm tra',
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

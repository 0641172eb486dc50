import type { Translation } from '../../translation.types';
import type en from '../en/videoTest';

export default {
  entry: 'Từ video',
  about: 'Bài kiểm tra đã quay từ trước',
  set: 'Hiệp {{n}}',
  picture: 'Một khung hình của video, có khung xương của vận động viên',
  pick: {
    choose: 'Chọn video',
    opening: 'Đang mở video',
    clips: 'Một video cả bài, hoặc mỗi hiệp một video',
    clip: 'Một video của hiệp đá',
    formats: 'MP4, MOV hoặc WebM, tối đa {{minutes}} phút.',
    framing: 'Quay ngang, thấy từ đầu đến chân',
    framingDetail: 'Máy quay đặt yên, thẳng và ngang hông cho nhiều số liệu nhất.',
    private: 'Video chỉ nằm trên thiết bị này',
    privateDetail: 'Chỉ kết quả mới có thể được lưu.',
  },
  setUp: {
    title: 'Đúng vận động viên này chứ?',
    subtitle: 'Nếu khung xương nằm trên người khác, hãy chạm vào vận động viên.',
    another: 'Cảnh khác',
    speed: 'Video có bị quay chậm không?',
    speedHint: 'Quay chậm sẽ khiến mọi cú đá bị đo chậm đi. Video phải chậm đều từ đầu đến cuối.',
    normal: 'Không',
    analyse: 'Phân tích',
  },
  reading: {
    progress: 'Đã phân tích',
    title: 'Đang theo dõi các cú đá',
    subtitle: 'Các hiệp được đọc cùng lúc, còn lúc nghỉ được bỏ qua.',
  },
  starts: {
    title: 'Kiểm tra lúc bắt đầu',
    subtitle:
      'Các mốc này lấy từ cú đá đầu tiên. Để đổi, hãy dừng video đúng hiệu lệnh rồi chạm Bắt đầu ở đây.',
    here: 'Bắt đầu ở đây',
    at: 'Từ {{time}}',
    overlap: 'Hiệp này bắt đầu khi hiệp trước chưa kết thúc. Hãy dời một trong hai.',
    cutShort: 'Video kết thúc sớm hơn hiệp này {{seconds}} giây, nên có thể đếm thiếu.',
    oddRest:
      'Lần nghỉ trước hiệp này dài {{seconds}} giây thay vì {{rest}} giây, nên kết quả có thể không so được với các bài khác.',
    result: 'Xem kết quả',
  },
  problem: {
    count: 'Hãy chọn một video cả bài, hoặc chọn cùng lúc {{sets}} video, mỗi hiệp một video.',
    countOne: 'Hãy chọn một video.',
    notVideo: '{{name}} không phải video đọc được ở đây. Hãy chọn tệp MP4, MOV hoặc WebM.',
    codec:
      'Trình duyệt này không giải mã được {{name}}. Hãy thử trình duyệt khác hoặc lưu video dạng H.264. Trên iPhone, đó là Tương thích nhất.',
    tooLong: '{{name}} dài hơn {{minutes}} phút. Hãy cắt lấy phần kiểm tra rồi chọn lại.',
    tooShort:
      '{{name}} quá ngắn. Bài kiểm tra có {{sets}} hiệp {{seconds}} giây ở tốc độ thường. Nếu mỗi hiệp có một video, hãy chọn tất cả cùng lúc.',
    tooShortOne: '{{name}} quá ngắn. Hiệp đá dài {{seconds}} giây ở tốc độ thường.',
    nobody: 'Không tìm thấy ai trong {{name}}. Phải thấy vận động viên từ đầu đến chân.',
    noKicks:
      'Không tìm thấy cú đá nào. Hãy kiểm tra khung xương có nằm trên vận động viên và bàn chân có trong khung hình không.',
    damaged: 'Không đọc được hết {{name}}. Tệp có thể bị hỏng hoặc sao chép chưa xong. Hãy sao chép lại.',
    modelFailed: 'Không tải được tính năng theo dõi cú đá. Hãy tải lại trang rồi thử lại.',
  },
} satisfies Translation<typeof en>;

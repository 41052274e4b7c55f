import { listLinks } from '@/domain/text/listLinks';

test.each([
  ['See https://example.com/a?b=1, then call.', ['https://example.com/a?b=1']],
  ['(https://example.com/a).', ['https://example.com/a']],
  ['https://example.com/Tide_(sea)', ['https://example.com/Tide_(sea)']],
  ['Https://example.com\nwww.example.org', ['https://example.com', 'https://www.example.org']],
  ['http://example.com http://example.com', ['http://example.com']],
  ['javascript:alert(1) tidebox://pro https:// notes.txt', []],
])('lists the links of %j', (text, expectedUrls) => {
  expect(listLinks(text).map(({ url }) => url)).toEqual(expectedUrls);
});

body {
  margin: 0;
  background: #f5f7ff;
  color: #0e1d3b;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 24px;
  background: #0e1d3b;
}
h1,
header a {
  margin: 0;
  color: #fff;
}
h1 {
  font-size: 20px;
}
h1 span {
  color: #e8b65a;
}
h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  align-items: start;
  gap: 0 16px;
  padding: 24px;
}
section {
  margin-bottom: 16px;
  padding: 16px 20px;
  border: 1px solid #e1e6f3;
  border-radius: 18px;
  background: #fff;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
ul:empty::before {
  color: #616e85;
  content: 'Nothing yet.';
}
li {
  padding: 10px 0;
  border-top: 1px solid #eef1fa;
}
#fault-modes,
#documents li,
#vehicles li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
li span {
  flex: 1 1 140px;
}
button,
input[type='text'] {
  padding: 7px 12px;
  border: 1px solid #8793ab;
  border-radius: 10px;
  font: inherit;
}
button {
  border-color: transparent;
  background: #ebf2ff;
  color: #1a56db;
  font-weight: 600;
  cursor: pointer;
}
summary {
  cursor: pointer;
}
pre,
code {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
#error {
  margin: 0;
  padding: 12px 24px;
  background: #feeceb;
  color: #b42318;
}
#error:empty {
  display: none;
}

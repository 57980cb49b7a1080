body {
  display: flex;
  align-items: center;
  gap: 72px;
  box-sizing: border-box;
  height: 100vh;
  margin: 0;
  padding: 0 96px 48px 80px;
  overflow: hidden;
  background: #12244b;
}

main {
  flex: 1;
}

small {
  color: #e8b65a;
  font: 38px Heading;
  letter-spacing: 4px;
  text-transform: uppercase;
}

h1 {
  margin: 16px 0 24px;
  color: #ffffff;
  font: 78px/1.12 Heading;
  letter-spacing: -1.5px;
}

p {
  margin: 0;
  color: #cdd7ee;
  font: 50px/1.32 Body;
}

figure {
  width: 280px;
  margin: 0;
  border-radius: 50%;
  background: #1f3b80;
  box-shadow:
    0 0 0 30px #182f63,
    0 0 0 58px #12244b,
    0 0 0 62px #233a6e;
  color: #e8b65a;
  font: 156px/280px Icons;
  text-align: center;
}

// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.24;

// Play-money contracts for the local chains. Run build.ts after a change.

contract SampleToken {
    event Transfer(address indexed from, address indexed to, uint256 value);
    event Approval(address indexed owner, address indexed spender, uint256 value);

    string public name;
    string public symbol;
    uint8 public immutable decimals;
    uint256 public totalSupply;
    mapping(address => uint256) public balanceOf;
    mapping(address => mapping(address => uint256)) public allowance;

    constructor(string memory name_, string memory symbol_, uint8 decimals_, address[] memory holders) {
        (name, symbol, decimals) = (name_, symbol_, decimals_);
        for (uint256 i; i < holders.length; i++) {
            balanceOf[holders[i]] = 2 ** 160;
            totalSupply += 2 ** 160;
            emit Transfer(address(0), holders[i], 2 ** 160);
        }
    }

    function approve(address spender, uint256 value) public virtual returns (bool) {
        allowance[msg.sender][spender] = value;
        emit Approval(msg.sender, spender, value);
        return true;
    }

    function transfer(address to, uint256 value) external returns (bool) {
        move(msg.sender, to, value);
        return true;
    }

    function transferFrom(address from, address to, uint256 value) external returns (bool) {
        require(allowance[from][msg.sender] >= value, "transfer amount exceeds allowance");
        allowance[from][msg.sender] -= value;
        move(from, to, value);
        return true;
    }

    function move(address from, address to, uint256 value) internal virtual {
        require(balanceOf[from] >= value, "transfer amount exceeds balance");
        balanceOf[from] -= value;
        balanceOf[to] += value;
        emit Transfer(from, to, value);
    }
}

/// Like USDT on Ethereum: approve returns nothing, and refuses to change one non-zero allowance to another.
contract ResettingToken is SampleToken {
    constructor(string memory n, string memory s, uint8 d, address[] memory h) SampleToken(n, s, d, h) {}

    function approve(address spender, uint256 value) public override returns (bool) {
        require(value == 0 || allowance[msg.sender][spender] == 0);
        super.approve(spender, value);
        assembly { return(0, 0) }
    }
}

/// Burns 2% of every transfer that the market does not send, so the catalogue must refuse it.
contract TaxedToken is SampleToken {
    address private immutable market;

    constructor(string memory n, string memory s, uint8 d, address[] memory h) SampleToken(n, s, d, h) {
        market = h[0];
    }

    function move(address from, address to, uint256 value) internal override {
        uint256 tax = from == market ? 0 : value / 50;
        super.move(from, address(0), tax);
        super.move(from, to, value - tax);
    }
}

/// Can be bought but not sold: only the market and contracts, such as pools, may send it.
contract UnsellableToken is SampleToken {
    constructor(string memory n, string memory s, uint8 d, address[] memory h) SampleToken(n, s, d, h) {}

    function move(address from, address to, uint256 value) internal override {
        require(from.code.length > 0, "transfers are closed");
        super.move(from, to, value);
    }
}

interface Factory {
    function createPool(address a, address b, uint24 fee) external returns (Pool);
    function getPool(address a, address b, uint24 fee) external view returns (Pool);
}

interface Pool {
    function token0() external view returns (SampleToken);
    function token1() external view returns (SampleToken);
    function slot0() external view returns (uint160);
    function initialize(uint160 sqrtPriceX96) external;
    function mint(address to, int24 lower, int24 upper, uint128 liquidity, bytes calldata data) external;
    function swap(address to, bool zeroForOne, int256 amount, uint160 limit, bytes calldata data) external;
}

/// Owns the sample pools' liquidity and trades against them. It trusts every caller.
contract SampleMarket {
    struct Pair {
        address token0;
        address token1;
        uint24 fee;
    }

    Factory private immutable factory;

    constructor(Factory factory_) {
        factory = factory_;
    }

    function open(Pair calldata pair, uint160 sqrtPriceX96, int24 lower, int24 upper, uint128 liquidity) external {
        Pool pool = factory.createPool(pair.token0, pair.token1, pair.fee);
        pool.initialize(sqrtPriceX96);
        pool.mint(address(this), lower, upper, liquidity, "");
    }

    /// Swaps in each pool until the square root of the token's price has been multiplied by factor / 1e18.
    function push(Pair[] calldata pairs, address token, uint256 factor) external {
        for (uint256 i; i < pairs.length; i++) {
            Pool pool = factory.getPool(pairs[i].token0, pairs[i].token1, pairs[i].fee);
            uint256 present = pool.slot0();
            uint256 target = token == pairs[i].token0 ? (present * factor) / 1e18 : (present * 1e18) / factor;
            if (target != present) pool.swap(address(this), target < present, 2 ** 150, uint160(target), "");
        }
    }

    function uniswapV3MintCallback(uint256 owed0, uint256 owed1, bytes calldata) external {
        pay(int256(owed0), int256(owed1));
    }

    function uniswapV3SwapCallback(int256 owed0, int256 owed1, bytes calldata) external {
        pay(owed0, owed1);
    }

    function pay(int256 owed0, int256 owed1) private {
        if (owed0 > 0) Pool(msg.sender).token0().transfer(msg.sender, uint256(owed0));
        if (owed1 > 0) Pool(msg.sender).token1().transfer(msg.sender, uint256(owed1));
    }
}

/// A fixed exchange rate behind Chainlink's aggregator interface, always reported as just updated.
contract SampleRateFeed {
    uint8 public constant decimals = 8;
    int256 private immutable answer;

    constructor(int256 answer_) {
        answer = answer_;
    }

    function latestRoundData() external view returns (uint80, int256, uint256, uint256, uint80) {
        return (1, answer, block.timestamp, block.timestamp, 1);
    }
}

/// The OP Stack's gas price oracle, with a flat price per byte. It adds 68 bytes for the signature.
contract SampleDataFeeOracle {
    uint256 private immutable perByte;

    constructor(uint256 perByte_) {
        perByte = perByte_;
    }

    function getL1Fee(bytes calldata unsigned) external view returns (uint256) {
        return (unsigned.length + 68) * perByte;
    }
}
